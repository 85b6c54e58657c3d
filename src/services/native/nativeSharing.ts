import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import { logWarning } from '../../utils/log';
import type { SharingService } from '../sharing';
import { emptyDirectory } from './emptyDirectory';

// react-native-share's Android file provider exposes the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export function createNativeSharing(): SharingService {
  // The receiving app reads a file after the sheet has closed, so files stay until the next launch.
  const directoryReady = emptyDirectory(EXPORT_DIRECTORY).catch(error =>
    logWarning(`Failed to empty ${EXPORT_DIRECTORY}`, error),
  );
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    async shareFile({ fileName, mimeType, text }) {
      await directoryReady;
      // The name becomes part of a path and of a URL.
      const filePath = `${EXPORT_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`;
      await writeFile(filePath, text, 'utf8');
      await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
    },
    copyText: text => Clipboard.setString(text),
  };
}
