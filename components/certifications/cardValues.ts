import {useFormikContext} from 'formik';
import type {Certification} from '../../models/certification';
import type {Scan} from './CardScanner';

/** The form's values: the card so far, and what the last scan left behind. */
export type CardValues = Partial<Certification & Scan>;

export const useCardForm = () => useFormikContext<CardValues>();
