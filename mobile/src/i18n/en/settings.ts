export const settings = {
  preferences: 'Preferences',
  yourData: 'Your data',
  homeCurrency: 'Home currency',
  homeCurrencyHelp: 'New trips start with this currency.',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark', monochrome: 'High contrast' },
  about: {
    title: 'About Stopfolio',
    version: 'Version {{version}}',
    description: 'An offline organizer for trips with many stops, with no tracking and no ads.',
    creditsTitle: 'Credits',
    credits: [{ title: 'Places', description: 'GeoNames, CC BY 4.0.' }],
  },
};
