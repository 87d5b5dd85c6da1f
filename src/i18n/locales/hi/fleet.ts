import type * as english from '../en/fleet';

export const fleet: typeof english.fleet = {
  fleet: {
    title: 'गाड़ियाँ',
    add: 'गाड़ी जोड़ें',
    search: 'गाड़ी नंबर, ट्रैकर या ड्राइवर से खोजें',
    filters: {
      all: 'सभी',
      overheated: 'गर्म',
      low_charge: 'चार्ज कम',
      stale: 'पुरानी जानकारी',
      unassigned: 'ड्राइवर नहीं',
    },
    empty: 'कोई गाड़ी नहीं मिली',
    emptyHint: 'गाड़ी जोड़ें या अपनी लिस्ट डालें।',
    mapLegend: 'मैप पर: {{count}}। लाल: बहुत गर्म। नारंगी: गर्म या चार्ज कम। स्लेटी: पुरानी लोकेशन।',
  },
  vehicle: {
    title: 'गाड़ी',
    linkDriver: 'ड्राइवर को दें',
    noFreeDriver: 'बिना गाड़ी वाला कोई ड्राइवर नहीं मिला।',
    unlink: 'ड्राइवर हटाएँ',
    unlinkQuestion: '{{name}} को {{registrationNo}} नहीं दिखेगी और उसके अलर्ट नहीं मिलेंगे।',
    edit: 'नंबर या ट्रैकर बदलें',
    trackerChange: {
      question: 'ट्रैकर बदला है या नंबर गलत लिखा था?',
      replaced: 'ट्रैकर बदला है',
      replacedHint: 'किलोमीटर, घंटे और रिकॉर्ड आगे चलते रहेंगे।',
      mistyped: 'पुराना नंबर गलत लिखा था',
      mistypedHint: 'अब तक के किलोमीटर, घंटे और रिकॉर्ड हमेशा के लिए मिट जाएँगे।',
    },
    setOdometer: 'कुल किलोमीटर डालें',
    odometerHint: '{{registrationNo}} के कुल किलोमीटर इसी रीडिंग से आगे बढ़ेंगे।',
    remove: 'गाड़ी हटाएँ',
    removeQuestion: '{{registrationNo}}, उसका रिकॉर्ड और उसकी चाबियाँ हमेशा के लिए मिट जाएँगी।',
  },
  trackers: {
    title: 'ट्रैकर',
    tabs: {
      keys: 'चाबियाँ',
      never_reported: 'कभी जानकारी नहीं आई',
      silent: 'बंद पड़े',
      no_battery_fields: 'बैटरी की जानकारी नहीं',
      corrected: 'सुधार लागू',
      rejections: 'अनजान या गलत',
    },
    hints: {
      keys: 'जानकारी भेजने के लिए ट्रैकर या आपके ट्रैकार सर्वर को चाबी चाहिए।',
      never_reported: 'इनसे कभी कुछ नहीं आया। ट्रैकर नंबर और चाबी जाँचें।',
      silent: '10 मिनट से नई जानकारी नहीं आई। ट्रैकर की बिजली, सिम और घड़ी जाँचें।',
      no_battery_fields: 'जानकारी आ रही है, पर बैटरी की नहीं। बैटरी का तार और सर्वर की सेटिंग जाँचें।',
      corrected: 'ये ट्रैकर समय गलत भेजते हैं, या इनका मीटर काम का नहीं। सर्वर इसे खुद ठीक कर लेता है।',
      rejections:
        'पिछले 7 दिन में लौटाई गई जानकारी। अनजान ट्रैकर किसी गाड़ी में दर्ज नहीं है, या उसमें दूसरी गाड़ी की चाबी लगी है।',
    },
    rejections: {
      DEVICE_UNKNOWN: 'अनजान ट्रैकर',
      TIMESTAMP_INVALID: 'तारीख या समय गलत',
      REPORT_INVALID: 'जानकारी पढ़ी नहीं गई',
    },
    clock: {
      ahead: 'समय सुधारा: घड़ी {{duration}} आगे है',
      behind: 'समय सुधारा: घड़ी {{duration}} पीछे है',
      rollover: 'तारीख सुधारी: जीपीएस में लगभग {{years}} साल का फ़र्क है',
    },
    corrections: {
      gps_distance: 'किलोमीटर जीपीएस से',
      odometer_increments: 'ट्रैकर का मीटर अलग है: सिर्फ़ बढ़े हुए किलोमीटर जुड़ते हैं',
      gps_run_hours: 'घंटे जीपीएस से',
    },
    lacksBatteryData: 'बैटरी की जानकारी नहीं भेजता',
    silentSince: 'आखिरी जानकारी: {{time}}',
    reportCount_one: '{{count}} बार',
    reportCount_other: '{{count}} बार',
    noDeviceId: 'ट्रैकर नंबर नहीं',
    noFaults: 'किसी ट्रैकर में यह दिक्कत नहीं',
    noKeys: 'अभी कोई चाबी नहीं',
    createKey: 'नई चाबी बनाएँ',
    allVehicles: 'सभी गाड़ियाँ',
    limitToVehicle: 'सिर्फ़ एक गाड़ी के लिए',
    shownOnce: 'चाबी अभी कॉपी कर लें। यह दोबारा नहीं दिखेगी।',
    snippets: {
      key: 'चाबी',
      traccar: 'ट्रैकार की सेटिंग',
      osmand: 'ट्रैकर में डालने का पता',
    },
    revoke: 'बंद करें',
    revokeQuestion: '“{{name}}” वाले ट्रैकर तुरंत जानकारी भेजना बंद कर देंगे।',
  },
};

export const vehicleErrors: typeof english.vehicleErrors = {
  REGISTRATION_IN_USE: 'यह गाड़ी पहले से जुड़ी है।',
  TRACKER_IN_USE: 'यह ट्रैकर दूसरी गाड़ी में लगा है।',
  DRIVER_HAS_VEHICLE: 'इस ड्राइवर के पास पहले से गाड़ी है। पहले उसे हटाएँ।',
};
