import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LookProvider, useLook } from '../../../theme';
import { useTextScale } from '../../ui';
import { Columns } from '../Columns';
import { FolderFace, type FolderFaceProps } from '../FolderFace';

/** The folder as home will draw it, in both themes. */
export function FolderPreview(face: FolderFaceProps) {
  const { t } = useTranslation();
  const { space } = useLook();
  const cramped = useTextScale() > 1.5 || face.layout === 'rows';
  return (
    <View accessible role="img" aria-label={t('folders.editor.preview')}>
      <Columns count={cramped ? 1 : 2} gap={space.gap}>
        <LookProvider mode="light">
          <FolderFace {...face} />
        </LookProvider>
        <LookProvider mode="dark">
          <FolderFace {...face} />
        </LookProvider>
      </Columns>
    </View>
  );
}
