// A failing property must fail again; SEED explores other cases.
require('fast-check').configureGlobal({seed: Number(process.env.SEED ?? 1)});
