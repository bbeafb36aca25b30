export * from './onlineScreens';
