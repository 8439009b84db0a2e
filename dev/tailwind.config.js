const appConfig = require('../tailwind.config');

// NativeWind reads the configuration of the project root, so this root needs its own file.
module.exports = { ...appConfig, content: [...appConfig.content, `${__dirname}/device/*.tsx`] };
