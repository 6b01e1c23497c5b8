export interface Credit {
  name: string;
  url: string;
  license?: string;
  /** A key of `legal:sources.usage`. */
  usage?: 'omi' | 'anncsu' | 'streetNames' | 'priceList';
}

export const DATA_CREDITS: Credit[] = [
  {
    // The publisher requires this exact citation in every language.
    name: 'Agenzia Entrate - OMI',
    usage: 'omi',
    license: 'CC BY 4.0',
    url: 'https://www.agenziaentrate.gov.it/portale/it/web/guest/schede/fabbricatiterreni/omi/forniture-dati-omi',
  },
  {
    name: 'ANNCSU (Agenzia delle Entrate, Istat)',
    usage: 'anncsu',
    license: 'CC BY 4.0',
    url: 'https://www.anncsu.gov.it',
  },
  { name: 'Roma Capitale', usage: 'streetNames', url: 'https://dati.comune.roma.it' },
  { name: 'Regione Lazio', usage: 'priceList', url: 'https://www.regione.lazio.it' },
];

export const DESIGN_CREDITS: Credit[] = [
  { name: 'DM Sans', license: 'SIL OFL 1.1', url: 'https://github.com/googlefonts/dm-fonts' },
  { name: 'Ionicons', license: 'MIT', url: 'https://github.com/ionic-team/ionicons' },
];

export const SOFTWARE_CREDITS: Credit[] = [
  { name: 'React Native', license: 'MIT', url: 'https://github.com/facebook/react-native' },
  { name: 'Expo', license: 'MIT', url: 'https://github.com/expo/expo' },
  { name: 'Redux Toolkit', license: 'MIT', url: 'https://github.com/reduxjs/redux-toolkit' },
  { name: 'NativeWind', license: 'MIT', url: 'https://github.com/nativewind/nativewind' },
  {
    name: 'Reanimated',
    license: 'MIT',
    url: 'https://github.com/software-mansion/react-native-reanimated',
  },
  {
    name: 'React Native MMKV',
    license: 'MIT',
    url: 'https://github.com/mrousavy/react-native-mmkv',
  },
  { name: 'Socket.IO', license: 'MIT', url: 'https://github.com/socketio/socket.io' },
  { name: 'i18next', license: 'MIT', url: 'https://github.com/i18next/i18next' },
  { name: 'D3', license: 'ISC', url: 'https://github.com/d3/d3' },
];
