import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { discardUpload, retryUpload } from '@/api/uploads/upload-queue';
import type { ListedUpload } from '@/api/uploads/upload-store';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function RejectedUploadCard({ upload }: { upload: ListedUpload }): ReactElement {
  const { dialogs } = useServices();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this upload?',
      message: upload.label,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardUpload(upload.id);
  }

  return (
    <Card>
      <Text variant="row">{upload.label}</Text>
      <Text color="warning">{upload.rejection}</Text>
      <View style={styles.buttons}>
        <Button isCompact variant="secondary" label="Try again" onPress={() => retryUpload(upload.id)} />
        <Button isCompact variant="plain" label="Discard" onPress={confirmDiscard} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 12, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
