export * from './bills';
export * from './business';
export * from './changes';
export * from './money';
export * from './parties';
export * from './products';
export * from './regulars';
export * from './settings';
