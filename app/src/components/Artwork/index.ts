export * from './Backdrop';
export * from './Emblem';
export * from './LandscapePicture';
