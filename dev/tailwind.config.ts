export { default } from '@doorsill/mobile/tailwind.config';
