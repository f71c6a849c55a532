export * from './bills';
export * from './business';
export * from './money';
export * from './parties';
export * from './products';
export * from './settings';
