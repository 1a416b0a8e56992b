import { defineTable } from '../define-table';

export const privacy = defineTable(
  {
    title: 'Privacy',
    storage: {
      title: 'What we keep',
      text: 'Your e-mail address, alias, language and time zone, the gear and files that you add, and your messages. They are kept on our own server, with no advertising or tracking. Location data is removed from every uploaded picture. Spreadsheets and photos that you send only to be read are not kept.',
    },
    reports: {
      title: 'What a report shows',
      text: 'Your gear is private until you report it lost or stolen. Then anyone who is signed in and checks its serial, or a similar one, sees the serial, category, manufacturer and model, with the report’s type, date and public note. They never see your e-mail address, the place or the police reference.',
    },
    checks: {
      title: 'When you check a serial',
      text: 'If the serial is reported, its owner sees how often and when it was last checked, but never by whom. We count your checks to apply the hourly limit, and do not record which serials you checked.',
    },
    messages: {
      title: 'Messages',
      text: 'Each side sees only the other’s alias. If either side reports a conversation, a moderator can read a copy of it. Notifications and e-mails never contain the text of a message.',
    },
    transfers: {
      title: 'Transfers',
      text: 'The new owner gets the item with its photos, service log and history, where your alias appears. Purchase details, notes, service costs and documents go too, unless you keep them private. Borrowers, report details, conversations and kits never do.',
    },
    deletion: {
      title: 'Deleting',
      text: 'A deleted item loses its files at once, and is erased after {{itemDays}} days. Deleting your account erases your e-mail address, alias, gear and files. Messages that you sent, and items that you handed over, stay with the other person without your alias. Reports to the moderator are kept for {{moderationDays}} days. If you were blocked or suspended, a keyed hash of your e-mail address is kept for {{moderationDays}} days, so that a new account cannot undo it.',
    },
  },
  {
    title: 'Adatvédelem',
    storage: {
      title: 'Mit tárolunk?',
      text: 'Az e-mail-címedet, a becenevedet, a nyelvedet és az időzónádat, a felvett eszközeidet és fájljaidat, valamint az üzeneteidet. Mindez a saját szerverünkön van, hirdetések és nyomkövetés nélkül. A feltöltött képekből eltávolítjuk a helyadatokat. A csak beolvasásra küldött táblázatokat és fotókat nem őrizzük meg.',
    },
    reports: {
      title: 'Mi látszik a bejelentésből?',
      text: 'Az eszközeidet csak te látod, amíg be nem jelented az elvesztésüket vagy az ellopásukat. Ha ezután egy belépett felhasználó ellenőrzi a sorozatszámot vagy egy hasonlót, látja a sorozatszámot, a kategóriát, a gyártót és a modellt, valamint a bejelentés típusát, dátumát és nyilvános megjegyzését. Az e-mail-címedet, a helyszínt és a rendőrségi ügyszámot soha.',
    },
    checks: {
      title: 'Ha sorozatszámot ellenőrzöl',
      text: 'A bejelentett eszköz tulajdonosa látja, hányszor ellenőrizték, és mikor utoljára, de azt soha, hogy ki. Az ellenőrzéseidet az óránkénti korlát miatt megszámoljuk, de nem jegyezzük fel, melyik sorozatszámra kerestél.',
    },
    messages: {
      title: 'Üzenetek',
      text: 'A felek csak egymás becenevét látják. Ha valamelyikük panaszt tesz, a moderátor elolvashatja a beszélgetés másolatát. Az üzenetek szövege értesítésbe és e-mailbe soha nem kerül.',
    },
    transfers: {
      title: 'Átadás',
      text: 'Az új tulajdonos megkapja az eszköz fotóit, szerviznaplóját és előzményeit, bennük a beceneveddel. A vásárlási adatokat, a megjegyzéseket, a szervizköltségeket és a dokumentumokat is, hacsak nem tartod meg őket. A kölcsönvevőket, a bejelentések részleteit, a beszélgetéseket és a készleteket soha.',
    },
    deletion: {
      title: 'Törlés',
      text: 'A törölt eszköz fájljait azonnal, az adatait {{itemDays}} nap múlva töröljük. A fiókoddal együtt töröljük az e-mail-címedet, a becenevedet, az eszközeidet és a fájljaidat. Az elküldött üzeneteid és az átadott eszközeid a beceneved nélkül megmaradnak a másik félnél. A panaszokat {{moderationDays}} napig őrizzük. Ha letiltottak vagy felfüggesztettünk, az e-mail-címed kulcsolt lenyomatát {{moderationDays}} napig megtartjuk, hogy ezt új fiókkal se lehessen megkerülni.',
    },
  },
);
