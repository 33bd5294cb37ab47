import L from 'leaflet';
import type {MapMarker, MapProps} from './props';

const TARGET = 44;

function element(style: Partial<CSSStyleDeclaration>, text = '') {
  const created = document.createElement('div');
  Object.assign(created.style, {position: 'absolute', ...style});
  created.textContent = text;
  return created;
}

function disc(size: number, style: Partial<CSSStyleDeclaration>, text = '') {
  return element(
    {
      inset: `${(TARGET - size) / 2}px`,
      display: 'grid',
      placeItems: 'center',
      borderRadius: '50%',
      font: '700 12px system-ui, sans-serif',
      ...style,
    },
    text,
  );
}

/** With no tiles to name places, a close map names its pins. */
export function drawMarker(
  {badge, minor, label, onPress}: MapMarker,
  at: L.LatLngTuple,
  {colors, named}: Pick<MapProps, 'colors'> & {named: boolean},
) {
  const html = element({inset: '0'});
  html.append(
    badge
      ? disc(
          24 + 4 * badge.length,
          {background: colors.brand, color: colors.onBrand},
          badge,
        )
      : disc(16, {
          background: minor ? colors.outline : colors.accent,
          border: `2px solid ${colors.page}`,
        }),
  );
  if (named && !badge) {
    const caption = {
      top: '31px',
      left: '-14px',
      right: '-14px',
      font: '600 11px system-ui, sans-serif',
      color: colors.text,
      textAlign: 'center',
      whiteSpace: 'nowrap',
      overflow: 'hidden',
      textOverflow: 'ellipsis',
      pointerEvents: 'none',
    };
    html.append(element(caption, label));
  }
  const press = () => onPress?.();
  return L.marker(at, {
    icon: L.divIcon({html, className: '', iconSize: [TARGET, TARGET]}),
    title: label,
    interactive: !!onPress,
    keyboard: !!onPress,
    autoPanOnFocus: false,
  })
    .on('add', ({target}) => {
      const icon: HTMLElement = target.getElement();
      icon.setAttribute('role', onPress ? 'button' : 'img');
      icon.setAttribute('aria-label', label);
    })
    .on('click', press)
    .on(
      'keypress',
      ({originalEvent}) => originalEvent.key === 'Enter' && press(),
    );
}
