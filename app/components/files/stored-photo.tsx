import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useFileUri } from '../../hooks/use-file-uri';
import { type FileVariant, toPhotoReference } from '../../store/file-cache';

interface StoredPhotoProps {
  fileKey: string;
  variant: FileVariant;
}

/** Covers its parent once loaded. Until then, whatever lies beneath it shows. */
export function StoredPhoto({
  fileKey,
  variant,
}: StoredPhotoProps): ReactElement | null {
  const { data: uri } = useFileUri(toPhotoReference(fileKey), variant);
  return uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
