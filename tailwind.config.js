const path = require('node:path');

module.exports = {
  content: ['app', 'src', 'dev/standIns'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
};
