// Property tests generate the same inputs in every run.
require('fast-check').configureGlobal({ seed: 20270110 });
