import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useFileUri } from '../../hooks/use-file-uri';
import { useDevice } from '../../store/app-context';
import { type FileVariant, toPhotoReference } from '../../store/file-cache';

/** Covers its parent once loaded. Until then, whatever lies beneath it shows. */
function renderPhoto(uri: string | null | undefined): ReactElement | null {
  return uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

interface StoredPhotoProps {
  fileKey: string;
  variant: FileVariant;
}

export function StoredPhoto({
  fileKey,
  variant,
}: StoredPhotoProps): ReactElement | null {
  return renderPhoto(useFileUri(toPhotoReference(fileKey), variant).data);
}

/** A photo that has been picked but not saved. */
export function PickedPhoto({ path }: { path: string }): ReactElement | null {
  const { files } = useDevice();
  const { data: uri } = useQuery({
    queryKey: ['pickedFile', path],
    queryFn: () => files.getUri(path),
  });
  return renderPhoto(uri);
}
