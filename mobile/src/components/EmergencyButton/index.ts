export * from './EmergencyButton';
