export * from './bills';
export * from './shop';
export * from './money';
