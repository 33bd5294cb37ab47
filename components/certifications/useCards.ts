import {useTranslation} from 'react-i18next';
import type {Certification} from '../../models/certification';
import {useRecords} from '../generic';

/** The diver's cards, newest first. */
export const useCards = () =>
  [...useRecords('certification')].sort((a, b) =>
    b.issuedOn.localeCompare(a.issuedOn),
  );

export function useCardName() {
  const {t} = useTranslation();
  return ({agency, level}: Certification) =>
    agency === 'other' ? level : t('certifications.cardName', {agency, level});
}
