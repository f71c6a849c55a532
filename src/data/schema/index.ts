export * from './bills';
export * from './shop';
