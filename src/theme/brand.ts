import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { Bangers_400Regular } from '@expo-google-fonts/bangers/400Regular';
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Orbitron_900Black } from '@expo-google-fonts/orbitron/900Black';
import { PlayfairDisplay_900Black } from '@expo-google-fonts/playfair-display/900Black';
import { Poppins_800ExtraBold } from '@expo-google-fonts/poppins/800ExtraBold';
import { Righteous_400Regular } from '@expo-google-fonts/righteous/400Regular';
import { ShantellSans_700Bold } from '@expo-google-fonts/shantell-sans/700Bold';

import { fontFamilies } from './fonts';

/** The headline fonts by ID. `scale` sets the same words at about the same width in each. */
export const brandFonts = {
  poppins: { family: 'Poppins_800ExtraBold', source: Poppins_800ExtraBold, scale: 1 },
  orbitron: { family: 'Orbitron_900Black', source: Orbitron_900Black, scale: 0.92 },
  'bebas-neue': { family: 'BebasNeue_400Regular', source: BebasNeue_400Regular, scale: 1.4 },
  'shantell-sans': { family: fontFamilies.heading, source: ShantellSans_700Bold, scale: 1 },
  bangers: { family: 'Bangers_400Regular', source: Bangers_400Regular, scale: 1.3 },
  righteous: { family: 'Righteous_400Regular', source: Righteous_400Regular, scale: 1.08 },
  'playfair-display': {
    family: 'PlayfairDisplay_900Black',
    source: PlayfairDisplay_900Black,
    scale: 1.06,
  },
  anton: { family: 'Anton_400Regular', source: Anton_400Regular, scale: 1.2 },
} as const;

/** The colors that the profile form offers, under their accessible names. */
export const brandSwatches = {
  Midnight: '#08202E',
  Teal: '#14505F',
  Orange: '#FF9A4D',
  Cream: '#FFF1D0',
  Red: '#D93F21',
  Yellow: '#FFC83D',
  Blue: '#2F5BFF',
  Pink: '#FF5FA2',
  Forest: '#17402B',
  Lime: '#C8FF2E',
  Mint: '#5EE6A8',
  Sky: '#35C6FF',
  Purple: '#6B2FD6',
  Plum: '#3B0A45',
  Black: '#111111',
  White: '#FFFFFF',
} as const;
