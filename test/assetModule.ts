// Metro resolves an asset import to a numeric module id.
export default 1;
