import { defineTable } from '../define-table';

export const transfer = defineTable(
  {
    title: 'Transfer',
    keepPrivate: 'Keep purchase and documents private',
    serviceCosts: 'Service costs',
    included: 'Goes with the item',
    alwaysIncluded:
      'Its name, serials, photos, warranty date, service log and history, where your alias appears.',
    withheld: 'Never reaches the new owner',
    alwaysWithheld: 'Borrowers, report details, conversations and kits.',
    withheldAndArchived:
      'You keep these in the Archive, under Settings. Borrowers, report details, conversations and kits are withheld too.',
    createCode: 'Create transfer code',
    code: 'Transfer code',
    qrCode: 'The transfer code as a QR code',
    copyCode: 'Copy code',
    timeLeft: 'Valid for {{hours}} h {{minutes}} min',
    codeExplanation:
      'Whoever enters this code under “Receive an item” can become the owner.',
    privateIncluded: 'Purchase details, notes and documents are included.',
    privateWithheld: 'Purchase details, notes and documents are not included.',
    cancel: 'Cancel transfer',
    cancelTitle: 'Cancel this transfer?',
    cancelMessage: 'The code stops working, and the item stays yours.',
    keepCode: 'Keep the code',
    receive: 'Receive an item',
    receiveHint: 'With a transfer code from its owner',
    receiveExplanation:
      'Scan or type the code that the owner shows you. You will see the item before you accept it.',
    scan: 'Scan QR code',
    scanHint: 'Point the camera at the code on the owner’s screen.',
    notATransferCode: 'This is not a Kitwarden transfer code.',
    from: 'From',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
    documentCount_one: '{{count}} document',
    documentCount_other: '{{count}} documents',
    serviceCount_one: '{{count}} service entry',
    serviceCount_other: '{{count}} service entries',
    serialReported:
      'Someone has reported this serial, or a similar one, lost or stolen. A report is its owner’s claim: compare it with the gear before you accept.',
    serialsNotChecked:
      'The serials were not checked against reports. Check them before you pay.',
    serialsNotReported:
      'None of its serials is reported. This does not prove ownership.',
    accept: 'Accept',
    accepted: 'The item is now yours.',
    decline: 'Decline',
    declineTitle: 'Decline this item?',
    declineMessage: 'The code stops working, and the owner is told.',
    declined: 'You declined the transfer.',
  },
  {
    title: 'Átadás',
    keepPrivate: 'A vásárlási adatokat és a dokumentumokat megtartom',
    serviceCosts: 'Szervizköltségek',
    included: 'Az eszközzel együtt átkerül',
    alwaysIncluded:
      'A neve, a sorozatszámai, a fotói, a garancia vége, a szerviznapló és az előzmények, bennük a beceneveddel.',
    withheld: 'Az új tulajdonos nem kapja meg',
    alwaysWithheld:
      'A kölcsönvevőket, a bejelentések részleteit, a beszélgetéseket és a készleteket.',
    withheldAndArchived:
      'Ezeket a Beállításokban, az Archívumban találod majd. A kölcsönvevők, a bejelentések részletei, a beszélgetések és a készletek sem kerülnek át.',
    createCode: 'Átadási kód kérése',
    code: 'Átadási kód',
    qrCode: 'Az átadási kód QR-kódként',
    copyCode: 'Kód másolása',
    timeLeft: 'Még {{hours}} óra {{minutes}} percig érvényes',
    codeExplanation:
      'Aki ezt a kódot megadja az „Eszköz átvétele” képernyőn, az eszköz tulajdonosa lehet.',
    privateIncluded:
      'A vásárlási adatok, a megjegyzések és a dokumentumok is átkerülnek.',
    privateWithheld:
      'A vásárlási adatok, a megjegyzések és a dokumentumok nem kerülnek át.',
    cancel: 'Átadás visszavonása',
    cancelTitle: 'Visszavonod az átadást?',
    cancelMessage: 'A kód érvényét veszti, az eszköz a tiéd marad.',
    keepCode: 'Maradjon a kód',
    receive: 'Eszköz átvétele',
    receiveHint: 'A tulajdonostól kapott átadási kóddal',
    receiveExplanation:
      'Olvasd be vagy írd be a tulajdonostól kapott kódot. Elfogadás előtt megnézheted az eszköz adatait.',
    scan: 'QR-kód beolvasása',
    scanHint: 'Irányítsd a kamerát a tulajdonos képernyőjén látható kódra.',
    notATransferCode: 'Ez nem átadási kód.',
    from: 'Átadó',
    photoCount_one: '{{count}} fotó',
    photoCount_other: '{{count}} fotó',
    documentCount_one: '{{count}} dokumentum',
    documentCount_other: '{{count}} dokumentum',
    serviceCount_one: '{{count}} szervizbejegyzés',
    serviceCount_other: '{{count}} szervizbejegyzés',
    serialReported:
      'Ezt vagy egy hasonló sorozatszámot valaki elveszettként vagy lopottként jelentett be. A bejelentés a bejelentő állítása: elfogadás előtt vesd össze az eszközzel.',
    serialsNotChecked:
      'A sorozatszámokat nem sikerült ellenőrizni. Fizetés előtt ellenőrizd őket.',
    serialsNotReported:
      'Egyik sorozatszámát sem jelentették be. Ez nem bizonyítja, hogy kié az eszköz.',
    accept: 'Elfogadom',
    accepted: 'Az eszköz mostantól a tiéd.',
    decline: 'Elutasítom',
    declineTitle: 'Elutasítod az átadást?',
    declineMessage: 'A kód érvényét veszti, és a tulajdonos értesítést kap.',
    declined: 'Elutasítottad az átadást.',
  },
);
