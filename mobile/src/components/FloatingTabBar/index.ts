export * from './FloatingTabBar';
