import type { PhraseId } from '../../core/tasbih/tasbihSchema';

export const TASBIH_PHRASES: Record<PhraseId, { arabic: string; meaning: string }> = {
  subhanAllah: { arabic: 'سُبْحَانَ اللَّهِ', meaning: 'Glory be to Allah' },
  alhamdulillah: { arabic: 'الْحَمْدُ لِلَّهِ', meaning: 'All praise is for Allah' },
  allahuAkbar: { arabic: 'اللَّهُ أَكْبَرُ', meaning: 'Allah is the Greatest' },
  tahlil: { arabic: 'لَا إِلَهَ إِلَّا اللَّهُ', meaning: 'There is no god but Allah' },
  istighfar: { arabic: 'أَسْتَغْفِرُ اللَّهَ', meaning: 'I ask Allah’s forgiveness' },
  subhanAllahWaBihamdih: {
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ',
    meaning: 'Glory be to Allah, and praise be to Him',
  },
  hawqalah: {
    arabic: 'لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ',
    meaning: 'There is no power or strength except through Allah',
  },
  salawat: {
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ',
    meaning: 'O Allah, send blessings upon Muhammad',
  },
};
