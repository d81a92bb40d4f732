import { open } from 'react-native-file-viewer-turbo';

export const fileViewer = {
  openFile: path => open(path),
};
