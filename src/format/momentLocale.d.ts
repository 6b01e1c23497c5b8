// moment ships no type declarations for its locale modules.
declare module 'moment/locale/it';
