/** Attribution by topic; each key has a label under "about.topics" in the locale files. */
export const CREDITS = {
  cities: 'GeoNames and SimpleMaps, CC BY 4.0',
  countries: 'Unicode CLDR, Unicode-3.0',
  iranMonths: 'qamari by Roozbeh Pournader, CC0; printed calendars of the University of Tehran',
  ummAlQura: 'hijri-converter by Tabby, MIT',
  sun: 'VSOP87 by Bretagnon and Francou, through astronomia, MIT',
  magnetic: 'World Magnetic Model 2025 by NOAA, public domain',
  zones: 'IANA time zone database, through Moment Timezone, MIT',
  design: 'Vazirmatn, OFL 1.1; Feather, MIT',
};
