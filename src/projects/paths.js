// Where a project's data lives. Paths are relative to the document directory, whose own path changes on iOS updates.

export const INDEX_KEY = 'projects';
export const RECORD_PREFIX = 'project/';
export const ROOT = 'projects';

export const recordKey = (id) => RECORD_PREFIX + id;
export const projectFolder = (id) => `${ROOT}/${id}`;
export const recordCopyPath = (id) => `${projectFolder(id)}/project.json`;
export const buildFolder = (id, token) => `${projectFolder(id)}/build-${token}`;
export const photoFolder = (id, token) => `${projectFolder(id)}/photo-${token}`;
export const isPhotoFolder = (path) => path.includes('/photo-');
export const workingPathIn = (folder) => `${folder}/working.png`;
export const folderOf = (path) => path.slice(0, path.lastIndexOf('/'));
