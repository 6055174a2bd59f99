import type { qibla as source } from '../en/qibla';
import type { Translation } from '../Translation';

export const qibla: Translation<typeof source> = {
  title: 'القبلة',
  tile: {
    bearing: '\u200E{{degrees}}°\u200E من الشمال',
    noLocation: 'اعرف الاتجاه',
  },
  fromNorth: 'من الشمال الحقيقي',
  distance: '{{distance}} إلى الكعبة',
  kilometres: '{{value}}\u00A0كم',
  metres: '{{value}}\u00A0م',
  changeLocation: 'تغيير الموقع',
  compass: 'بوصلة تشير إبرتها إلى القبلة.',
  cardinals: { north: 'شمال', east: 'شرق', south: 'جنوب', west: 'غرب' },
  guidance: {
    WAITING: 'جارٍ تحديد الشمال…',
    TURN_LEFT: 'استدر إلى يسارك',
    TURN_RIGHT: 'استدر إلى يمينك',
    ALIGNED: 'أنت باتجاه القبلة',
    APPROXIMATE: 'أنت باتجاه القبلة تقريبًا',
  },
  tip: 'أمسك هاتفك أفقيًا، بعيدًا عن المعادن والمغناطيس.',
  calibration: {
    title: 'قد لا تكون البوصلة دقيقة',
    message: 'ابتعد عن المعادن والمغناطيس والأغطية المغناطيسية، ثم حرّك هاتفك على شكل الرقم 8.',
  },
  landscape: 'أدر جهازك إلى الوضع الطولي، ففي الوضع العرضي تنحرف الإبرة ربع دورة.',
  noSensor: {
    title: 'لا توجد بوصلة في هذا الجهاز',
    message:
      'تعذّرت قراءة البوصلة، لذا لا تظهر الإبرة. اتجه إلى الشمال الحقيقي، ثم استدر \u200E{{degrees}}°\u200E مع عقارب الساعة.',
  },
  nearKaaba:
    'بالقرب من الكعبة يعتمد الاتجاه على موضعك بالتحديد. اتبع محراب مسجد قريب، أو أدخل إحداثياتك بدقة.',
  atKaaba: { title: 'أنت عند الكعبة', message: 'استقبل الكعبة من حيث تقف.' },
  noLocation: 'يعتمد اتجاه القبلة على مكانك. يبقى موقعك على هذا الهاتف.',
};
