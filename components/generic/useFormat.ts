import {createContext, useContext} from 'react';
import {i18next} from '../../translation';
import {createFormatters} from './formatters';

export const FormatContext = createContext(
  createFormatters('en-US', 'metric', i18next.t),
);

/** Dates, numbers and units in the diver's locale and unit system. */
export const useFormat = () => useContext(FormatContext);
