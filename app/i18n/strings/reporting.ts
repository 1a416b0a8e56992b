import { defineTable } from '../define-table';

export const flag = defineTable(
  {
    title: 'Report',
    report: 'Mark lost/stolen',
    edit: 'Edit report',
    type: 'What happened',
    explanation:
      'Whoever checks the serial sees the gear, the date and your public note, and can write to you. They never see who you are.',
    place: 'Place',
    reportRef: 'Police report reference',
    privateHint: 'Optional, only you see it',
    publicNote: 'Public note',
    publicNoteHint:
      'How to recognise it, in at most {{max}} characters. Leave out your contact details.',
    excluded: 'These are already reported, and are left out:',
    cancelsTransfer: 'Reporting cancels the pending transfer of:',
    items: 'Items to report',
    includesLent:
      'These are lent out. If they are not missing, switch them off below:',
    publish_one: 'Publish report',
    publish_other: 'Report {{count}} items',
    published_one:
      'The item is reported. A serial check now shows it as flagged.',
    published_other:
      '{{count}} items are reported. A serial check now shows them as flagged.',
    editsAll: 'The change applies to all {{count}} items of this report.',
    reportedAs: { stolen: 'Reported stolen', lost: 'Reported lost' },
    checks: 'Checks by others',
    noChecks: 'None yet',
    checkActivity_one: 'Once, on {{time}}',
    checkActivity_other: '{{count}} times, last on {{time}}',
    proofPack: 'Proof pack for this report',
    recover: 'Mark recovered',
    recoverTitle_one: 'Is the item back?',
    recoverTitle_other: 'Are all {{count}} items back?',
    recoverMessage:
      'The public report is withdrawn, and conversations about it become read-only.',
    recoverClosesLoan: 'Any open loan is closed too.',
    recovered: 'Marked as recovered.',
  },
  {
    title: 'Bejelentés',
    report: 'Eltűnés bejelentése',
    edit: 'Bejelentés módosítása',
    type: 'Mi történt?',
    explanation:
      'Aki ellenőrzi a sorozatszámot, látja az eszközt, a dátumot és a nyilvános megjegyzést, és írhat neked. Azt nem tudja meg, ki vagy.',
    place: 'Helyszín',
    reportRef: 'Rendőrségi ügyszám',
    privateHint: 'Nem kötelező, csak te látod',
    publicNote: 'Nyilvános megjegyzés',
    publicNoteHint:
      'Miről lehet felismerni? Legfeljebb {{max}} karakter. Elérhetőséget ne írj bele.',
    excluded: 'Ezeket már bejelentetted, ezért kimaradnak:',
    cancelsTransfer: 'A bejelentés visszavonja ezek átadását:',
    items: 'Bejelentendő eszközök',
    includesLent:
      'Ezeket kölcsönadtad. Ha nem tűntek el, lent kapcsold ki őket:',
    publish_one: 'Bejelentés közzététele',
    publish_other: '{{count}} eszköz bejelentése',
    published_one: 'Bejelentetted az eszközt. Az ellenőrzés mostantól jelzi.',
    published_other:
      'Bejelentettél {{count}} eszközt. Az ellenőrzés mostantól jelzi őket.',
    editsAll:
      'A módosítás a bejelentés összes eszközére vonatkozik ({{count}} darab).',
    reportedAs: {
      stolen: 'Lopottként bejelentve',
      lost: 'Elveszettként bejelentve',
    },
    checks: 'Mások ellenőrzései',
    noChecks: 'Még nem volt',
    checkActivity_one: 'Egyszer: {{time}}',
    checkActivity_other: '{{count}} alkalommal, utoljára: {{time}}',
    proofPack: 'A bejelentés igazolócsomagja',
    recover: 'Megkerültnek jelölöm',
    recoverTitle_one: 'Megkerült az eszköz?',
    recoverTitle_other: 'Megkerült {{count}} eszköz?',
    recoverMessage:
      'A nyilvános bejelentés megszűnik, és a róla szóló beszélgetésekbe többé nem lehet írni.',
    recoverClosesLoan: 'A folyamatban lévő kölcsönadás is lezárul.',
    recovered: 'Megkerültnek jelölted.',
  },
);

export const check = defineTable(
  {
    title: 'Serial check',
    explanation:
      'Found some gear, or about to buy it? See whether its owner has reported it lost or stolen.',
    submit: 'Check serial',
    buyingUsed: 'Buying second-hand',
    resultTitle: 'Check result',
    checkedAt: 'Checked on {{time}}',
    checkAnother: 'Check another serial',
    verdicts: {
      flagged: {
        title: 'Flagged',
        message:
          'A report is its owner’s claim. Kitwarden has not verified it.',
      },
      similar: {
        title: 'A similar serial is reported',
        message:
          'It differs only in look-alike characters, leading zeros or a label. Compare it with the gear. A report is its owner’s claim.',
      },
      notFlagged: {
        title: 'Not flagged',
        message: 'This serial is not reported. This does not prove ownership.',
      },
    },
    similarReport: 'Similar report',
    reportedSerial: 'Reported serial',
    noModel: 'No model given',
    otherManufacturer:
      'Reported as a {{manufacturer}}: compare it with the gear.',
    otherManufacturer_vowel:
      'Reported as an {{manufacturer}}: compare it with the gear.',
    messageOwner: 'Message owner',
    aliasOnly: 'The owner sees only your alias.',
    openOwnItem: 'Open your item',
  },
  {
    title: 'Sorozatszám ellenőrzése',
    explanation:
      'Találtál egy eszközt, vagy épp megvennéd? Nézd meg, bejelentette-e a tulajdonosa, hogy elveszett vagy ellopták.',
    submit: 'Ellenőrzöm',
    buyingUsed: 'Ha használtan vásárolsz',
    resultTitle: 'Eredmény',
    checkedAt: 'Az ellenőrzés ideje: {{time}}',
    checkAnother: 'Új ellenőrzés',
    verdicts: {
      flagged: {
        title: 'Bejelentés van róla',
        message:
          'A bejelentés a tulajdonos állítása. A Kitwarden nem vizsgálta.',
      },
      similar: {
        title: 'Hasonló sorozatszámot jelentettek be',
        message:
          'Csak összetéveszthető karakterekben, kezdő nullákban vagy előtagban tér el. Vesd össze az eszközzel. A bejelentés a tulajdonos állítása.',
      },
      notFlagged: {
        title: 'Nincs róla bejelentés',
        message:
          'Ezt a sorozatszámot senki sem jelentette be elveszettként vagy lopottként. Ez nem bizonyítja, hogy kié az eszköz.',
      },
    },
    similarReport: 'Hasonló bejelentés',
    reportedSerial: 'Bejelentett sorozatszám',
    noModel: 'A modell nincs megadva',
    otherManufacturer:
      'A bejelentésben más gyártó szerepel: {{manufacturer}}. Vesd össze az eszközzel.',
    otherManufacturer_vowel:
      'A bejelentésben más gyártó szerepel: {{manufacturer}}. Vesd össze az eszközzel.',
    messageOwner: 'Írok a tulajdonosnak',
    aliasOnly: 'A tulajdonos csak a becenevedet látja.',
    openOwnItem: 'Saját eszköz megnyitása',
  },
);
