export interface Credit {
  name: string;
  url: string;
  license?: string;
  /** A key of `legal:sources.usage`. */
  usage?:
    | 'omi'
    | 'anncsu'
    | 'streetNames'
    | 'priceList'
    | 'openStreetMap'
    | 'tileSchema'
    | 'transit'
    | 'schools'
    | 'health';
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
  {
    name: '© OpenStreetMap contributors',
    usage: 'openStreetMap',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: '© OpenMapTiles',
    usage: 'tileSchema',
    license: 'CC BY 4.0',
    url: 'https://openmaptiles.org',
  },
  {
    name: 'Ministero dell’Istruzione e del Merito',
    usage: 'schools',
    license: 'IODL 2.0',
    url: 'https://dati.istruzione.it',
  },
  {
    name: 'Ministero della Salute',
    usage: 'health',
    license: 'IODL 2.0',
    url: 'https://www.dati.salute.gov.it',
  },
  { name: 'AGENAS', usage: 'health', url: 'https://www.agenas.gov.it' },
  {
    name: 'Roma Servizi per la Mobilità',
    usage: 'transit',
    license: 'CC BY-SA 4.0',
    url: 'https://romamobilita.it',
  },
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
  {
    name: 'MapLibre React Native',
    license: 'MIT',
    url: 'https://github.com/maplibre/maplibre-react-native',
  },
  { name: 'Socket.IO', license: 'MIT', url: 'https://github.com/socketio/socket.io' },
  { name: 'i18next', license: 'MIT', url: 'https://github.com/i18next/i18next' },
  { name: 'D3', license: 'ISC', url: 'https://github.com/d3/d3' },
];
