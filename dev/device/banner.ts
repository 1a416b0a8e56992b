const DISPLAY_DURATION_MS = 6000;

// The z-index is above that of react-native-web's Modal.
const LIST_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 10000;
  display: grid; gap: 8px; max-width: 400px; margin: auto;
`;
const BUTTON_STYLE = `
  display: grid; gap: 2px; width: 100%; padding: 12px 16px;
  border: 0; border-radius: 20px; box-shadow: 0 4px 24px #0006;
  background: #38383a; color: white; font: 14px system-ui;
  text-align: start; overflow-wrap: anywhere; cursor: pointer;
`;

const bannerList = document.createElement('div');
bannerList.style.cssText = LIST_STYLE;
document.body.append(bannerList);

/** Imitates a system notification at the top of the page. */
export function showBanner(
  title: string,
  body: string,
  onPress?: () => void,
): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const button = document.createElement('button');
  button.style.cssText = BUTTON_STYLE;
  button.append(heading, body);

  const banner = document.createElement('div');
  banner.role = 'alert';
  banner.append(button);
  bannerList.prepend(banner);

  button.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

export function clearBanners(): void {
  bannerList.replaceChildren();
}
