import type { Language } from '#contract';

type Key = 'title' | 'pitch' | 'label' | 'action' | 'bonus' | 'gone';

export const SHARE_TEXTS: Record<Language, Record<Key, string>> = {
  en: {
    title: '{{name}} tried on a look',
    pitch: 'Photograph any garment and see it on yourself in seconds.',
    label: 'AI try-on',
    action: 'Try it yourself',
    bonus: '{{tryOns}} free try-ons, and {{credits}} bonus credits for you both.',
    gone: 'This look is no longer shared',
  },
  de: {
    title: '{{name}} hat einen Look anprobiert',
    pitch: 'Fotografiere ein Kleidungsstück und sieh es in Sekunden an dir.',
    label: 'KI-Anprobe',
    action: 'Selbst ausprobieren',
    bonus: '{{tryOns}} Gratis-Anproben und je {{credits}} Bonus-Credits für euch beide.',
    gone: 'Dieser Look wird nicht mehr geteilt',
  },
  es: {
    title: '{{name}} se ha probado un look',
    pitch: 'Fotografía cualquier prenda y mira en segundos cómo te queda.',
    label: 'Prueba con IA',
    action: 'Pruébalo tú',
    bonus: '{{tryOns}} pruebas gratis y {{credits}} créditos extra para cada uno.',
    gone: 'Este look ya no se comparte',
  },
  fr: {
    title: '{{name}} a essayé un look',
    pitch: 'Photographie un vêtement et vois-le sur toi en quelques secondes.',
    label: 'Essayage IA',
    action: 'Essaie à ton tour',
    bonus: '{{tryOns}} essayages gratuits et {{credits}} crédits bonus pour vous deux.',
    gone: 'Ce look n’est plus partagé',
  },
  it: {
    title: '{{name}} ha provato un look',
    pitch: 'Fotografa un capo e guarda in pochi secondi come ti sta.',
    label: 'Prova con IA',
    action: 'Provalo anche tu',
    bonus: '{{tryOns}} prove gratuite e {{credits}} crediti bonus per entrambi.',
    gone: 'Questo look non è più condiviso',
  },
  nl: {
    title: '{{name}} heeft een look gepast',
    pitch: 'Fotografeer een kledingstuk en zie binnen seconden hoe het je staat.',
    label: 'Gepast met AI',
    action: 'Probeer het zelf',
    bonus: '{{tryOns}} keer gratis passen en {{credits}} bonuscredits voor jullie allebei.',
    gone: 'Deze look wordt niet meer gedeeld',
  },
  pt: {
    title: '{{name}} provou um look',
    pitch: 'Fotografe qualquer peça e veja em segundos como fica em você.',
    label: 'Prova com IA',
    action: 'Experimente também',
    bonus: '{{tryOns}} provas grátis e {{credits}} créditos de bônus para vocês dois.',
    gone: 'Este look não está mais compartilhado',
  },
  tr: {
    title: '{{name}} bir kombin denedi',
    pitch: 'Bir giysinin fotoğrafını çek, saniyeler içinde üzerinde gör.',
    label: 'Yapay zekâ denemesi',
    action: 'Sen de dene',
    bonus: '{{tryOns}} ücretsiz deneme ve ikinize de {{credits}} bonus kredi.',
    gone: 'Bu kombin artık paylaşılmıyor',
  },
};
