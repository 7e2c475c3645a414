import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  content: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

export interface SharingService {
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export const deviceSharing: SharingService = {
  async shareFile({ name, content, mimeType, uti }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
