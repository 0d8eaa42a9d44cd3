export * from './TerrainPicture';
