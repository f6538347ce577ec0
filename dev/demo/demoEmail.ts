export const DEMO_EMAIL = 'demo@doorsill.example';
