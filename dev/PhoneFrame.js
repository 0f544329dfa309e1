import { useState } from 'react';
import { colors } from '../src/constants/theme';

const WITH_VIDEOS = 'permissions=granted&recordingCount=24';

const SCENARIO_QUERIES = {
  'First launch': '',
  'First launch on Android 9': 'apiLevel=28',
  'Permissions blocked': 'permissions=blocked',
  'Ready to record': WITH_VIDEOS,
  'Your webcam': 'permissions=granted&camera=webcam',
  'No microphone': 'permissions=microphoneDenied',
  'Ad banners': `${WITH_VIDEOS}&ads=banner`,
  '2,000 videos': 'permissions=granted&recordingCount=2000',
  'Low storage': 'permissions=granted&freeMegabytes=150',
  'Camera unavailable': 'permissions=granted&camera=unavailable',
  'Save fails': 'permissions=granted&fault=saveError',
  'Deletion refused': `${WITH_VIDEOS}&fault=deleteRefused`,
  'File missing': `${WITH_VIDEOS}&fault=fileMissing`,
};

/** Shows the app in a phone-sized iframe, so that modals and window dimensions behave. */
export function PhoneFrame() {
  const [isLandscape, setIsLandscape] = useState(false);
  const size = isLandscape ? { width: 844, height: 390 } : { width: 390, height: 844 };
  return (
    <main style={styles.page}>
      <iframe
        title="SoloTake"
        src={location.href}
        allow="camera"
        style={{ ...styles.phone, ...size }}
      />
      <nav style={styles.links}>
        <h1 style={styles.title}>SoloTake preview</h1>
        {Object.entries(SCENARIO_QUERIES).map(([label, query]) => (
          <a key={label} href={`?${query}`} style={styles.link}>
            {label}
          </a>
        ))}
        <button style={styles.button} onClick={() => setIsLandscape(!isLandscape)}>
          Rotate
        </button>
      </nav>
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    background: colors.surfaceRaised,
    font: '15px Roboto, system-ui, sans-serif',
  },
  phone: { maxHeight: '94vh', border: `8px solid ${colors.borderStrong}`, borderRadius: 32 },
  links: { display: 'flex', flexDirection: 'column', gap: 12 },
  title: { margin: '0 0 8px', fontSize: 22, color: colors.text },
  link: { color: colors.accentLight, textDecoration: 'none' },
  button: { marginTop: 8, padding: 12, border: 0, borderRadius: 24, font: 'inherit' },
};
