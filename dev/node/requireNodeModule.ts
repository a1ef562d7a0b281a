/** Node's own loader. Unlike Jest's, it does not transform a package or reload it for each test file. */
export const requireNodeModule = process.getBuiltinModule('node:module').createRequire(__filename);
