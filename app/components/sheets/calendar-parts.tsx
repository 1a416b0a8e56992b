import type { ReactElement } from 'react';
import type { CalendarComponents } from 'react-native-ui-datepicker';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { AppText } from '../common/app-text';
import { Icon } from '../common/icon';

// The grid has a fixed height, which the library's own labels overflow with large text.
function renderLabel(text: string, color: ColorRole): ReactElement {
  return (
    <AppText
      variant="label"
      color={color}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

export const CALENDAR_PARTS: CalendarComponents = {
  IconPrev: <Icon name="chevron-left" />,
  IconNext: <Icon name="chevron-right" />,
  Weekday: ({ name }) => renderLabel(name.min, 'secondaryText'),
  Day: ({ text, isSelected }) =>
    renderLabel(text, isSelected ? 'onFill' : 'text'),
  Month: ({ name, isSelected }) =>
    renderLabel(name.short, isSelected ? 'onFill' : 'text'),
  Year: ({ text, isSelected }) =>
    renderLabel(text, isSelected ? 'onFill' : 'text'),
};
