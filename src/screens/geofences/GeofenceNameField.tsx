import {
  GEOFENCE_ICON_IDS,
  type GeofenceIconId,
} from '@pipit/domain/types/geofence';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/fields/Chip';
import { TextField } from '../../components/fields/TextField';
import { getGeofenceIcon } from '../../components/geofenceIcons';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { GEOFENCE_ICON_LABELS } from '../../format/geofence';
import type { GeofenceForm } from '../../hooks/geofences/useGeofenceForm';
import { sizes, spacing } from '../../theme/tokens';

interface GeofenceNameFieldProps {
  form: GeofenceForm;
  /** A button at the trailing edge. */
  action?: ReactNode;
}

export function GeofenceNameField({
  form,
  action,
}: GeofenceNameFieldProps): ReactNode {
  const { draft, updateDraft, nameInputProps } = form;
  const [areIconsVisible, setAreIconsVisible] = useState(false);

  function selectIcon(iconId: GeofenceIconId): void {
    updateDraft({ iconId });
    setAreIconsVisible(false);
    if (nameInputProps.value === '' && iconId !== 'pin') {
      nameInputProps.onChangeText(GEOFENCE_ICON_LABELS[iconId]);
    }
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.button}>
          <IconButton
            icon={getGeofenceIcon(draft.iconId)}
            label={`Icon, ${GEOFENCE_ICON_LABELS[draft.iconId]}`}
            variant="tinted"
            onPress={() => setAreIconsVisible(!areIconsVisible)}
          />
        </View>
        <View style={styles.field}>
          <TextField
            label="Name"
            isLabelHidden
            placeholder="Name this place"
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="done"
            {...nameInputProps}
          />
        </View>
        {action ? <View style={styles.button}>{action}</View> : null}
      </View>
      {areIconsVisible && (
        <View role="radiogroup" aria-label="Icon" style={styles.icons}>
          {GEOFENCE_ICON_IDS.map(iconId => (
            <Chip
              key={iconId}
              role="radio"
              label={GEOFENCE_ICON_LABELS[iconId]}
              isSelected={iconId === draft.iconId}
              leading={
                <Icon
                  glyph={getGeofenceIcon(iconId)}
                  size={16}
                  color={iconId === draft.iconId ? 'surface' : 'primary'}
                />
              }
              onPress={() => selectIcon(iconId)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { height: sizes.field, justifyContent: 'center' },
  field: { flex: 1 },
  icons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
