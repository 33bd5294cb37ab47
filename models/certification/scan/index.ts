import {foldText} from '../../text';
import type {Certification} from '../index';
import {findIssueDate} from './dates';
import {findAgency, findLevel} from './level';
import {findNumber} from './number';

export interface CardReading extends Partial<
  Pick<Certification, 'agency' | 'level' | 'certNumber' | 'issuedOn'>
> {
  /** Days that the card's date may mean, for the diver to settle. */
  dateChoices: string[];
}

// Far more than a card holds; a photo of a page of text is cut short.
const MAX_LINES = 100;
const MAX_LINE_LENGTH = 200;

/** Reads recognised text. What the card does not clearly say stays empty. */
export function readCardText(text: string, today: string): CardReading {
  const lines = text
    .split(/[\r\n]+/)
    .map(line => line.replace(/\s+/g, ' ').trim().slice(0, MAX_LINE_LENGTH))
    .filter(Boolean)
    .slice(0, MAX_LINES);
  const agency = findAgency(lines);
  return {
    agency,
    level: findLevel(lines, agency ?? 'other'),
    certNumber: findNumber(lines),
    ...findIssueDate(lines.map(foldText), today),
  };
}
