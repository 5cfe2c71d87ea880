import { useMemo, useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';

import {
  ActionSheet,
  ConfirmSheet,
  Icon,
  IconButton,
  ListRow,
  RowGroup,
  showToast,
} from 'src/components/common';
import { showPickerError } from 'src/components/screens/shared/FileSourceSheet';
import { useLoadedFile } from 'src/hooks/files';
import { useReplaceLogo } from 'src/hooks/organization';
import { getErrorMessage } from 'src/networking/errorMessages';
import { hasErrorCode } from 'src/networking/errors';
import { describeStoredFile } from 'src/networking/files';
import { type LocalFile, usePlatform } from 'src/platform';
import { createThemedStyles, radii, sizes, spacing, useTheme } from 'src/theme';
import { MEGABYTE } from 'src/utils/files';

const LOGO_EXTENSIONS = ['png', 'jpg', 'jpeg'];
const MAX_LOGO_BYTES = 10 * MEGABYTE;
const TOO_LARGE_MESSAGE = 'This picture is too large. Choose a smaller one.';

function getLogoErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'unsupported_file_type', 'empty_file')) {
    return "This picture can't be read. Choose a PNG or JPG.";
  }
  return hasErrorCode(error, 'payload_too_large')
    ? TOO_LARGE_MESSAGE
    : getErrorMessage(error);
}

function LogoImage({ storageId }: { storageId: string }) {
  const styles = useStyles();
  const { state } = useLoadedFile(
    useMemo(
      () =>
        describeStoredFile({
          storageId,
          name: 'logo.png',
          mimeType: 'image/png',
        }),
      [storageId],
    ),
  );
  return state.status === 'loaded' ? (
    <View style={styles.paper}>
      <Image
        aria-label="Company logo"
        source={{ uri: state.uri }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  ) : (
    <Icon name="image-outline" color="tertiary" />
  );
}

/** A change of logo is saved at once, apart from the form around it. */
export function LogoCard({ storageId }: { storageId: string | null }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { filePicker, fileSystem } = usePlatform();
  const { mutateAsync: replaceLogo, isPending } = useReplaceLogo();
  const [openSheet, setOpenSheet] = useState<'source' | 'removal' | null>(null);

  async function saveLogo(file: LocalFile | null) {
    try {
      await replaceLogo(file);
      showToast(file ? 'Logo saved' : 'Logo removed');
    } catch (error) {
      showToast(getLogoErrorMessage(error), { tone: 'error' });
    }
  }

  async function acceptSelection(selection: Promise<LocalFile | null>) {
    const file = await selection.catch(showPickerError);
    if (!file) {
      return;
    }
    if (file.sizeBytes > MAX_LOGO_BYTES) {
      showToast(TOO_LARGE_MESSAGE, { tone: 'error' });
    } else {
      await saveLogo(file);
    }
    await fileSystem.removePath(file.path);
  }

  function renderThumbnail() {
    if (isPending) {
      return (
        <ActivityIndicator aria-label="Saving logo" color={colors.text.brand} />
      );
    }
    return storageId ? (
      <LogoImage storageId={storageId} />
    ) : (
      <Icon name="image-plus-outline" color="brand" />
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={storageId ? 'Change logo' : 'Add logo'}
          subtitle="A PNG or JPG picture"
          subtitleLineCount={2}
          leading={<View style={styles.thumbnail}>{renderThumbnail()}</View>}
          onPress={isPending ? undefined : () => setOpenSheet('source')}
          control={
            storageId && (
              <IconButton
                icon="trash-can-outline"
                label="Remove logo"
                disabled={isPending}
                onPress={() => setOpenSheet('removal')}
              />
            )
          }
        />
      </RowGroup>
      <ActionSheet
        isOpen={openSheet === 'source'}
        onClose={() => setOpenSheet(null)}
        title="Company logo"
        actions={[
          {
            label: 'Files',
            icon: 'folder-outline',
            tone: 'info',
            onPress: () =>
              acceptSelection(filePicker.pickDocument(LOGO_EXTENSIONS)),
          },
          {
            label: 'Photo library',
            icon: 'image-multiple-outline',
            onPress: () => acceptSelection(filePicker.pickFromLibrary('photo')),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'removal'}
        onClose={() => setOpenSheet(null)}
        title="Remove the logo?"
        message="Quotations that were already sent keep it."
        confirmLabel="Remove"
        onConfirm={() => {
          setOpenSheet(null);
          saveLogo(null);
        }}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.muted,
  },
  // White in both themes, like the page that the logo is printed on.
  paper: {
    flex: 1,
    alignSelf: 'stretch',
    padding: spacing.xs,
    backgroundColor: colors.text.onHero,
  },
  image: { flex: 1 },
}));
