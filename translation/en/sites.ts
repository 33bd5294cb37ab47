export const sites = {
  country: {
    label: 'Country',
    search: 'Search countries',
    none: 'No country has that name',
  },
  problems: {
    unknownCountry: 'Choose a country.',
  },
} as const;
