export const settings = {
  preferences: 'Preferences',
  yourData: 'Your data',
  homeCurrency: 'Home currency',
  homeCurrencyHelp: 'New trips start with this currency.',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark', monochrome: 'High contrast' },
  about: { title: 'About Stopfolio' },
};
