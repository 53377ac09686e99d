export { expoFile as deviceFile } from './expoFile';
