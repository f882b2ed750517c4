export * from './NavigationGuard';
