import fc from 'fast-check';

// A fixed seed makes each property run reproducible.
fc.configureGlobal({ seed: 20271009 });
