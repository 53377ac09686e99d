export * from './insulation';
