import type * as english from '../en/forms';

export const forms: typeof english.forms = {
  fields: {
    name: 'नाम',
    phone: 'मोबाइल नंबर',
    newPhone: 'नया मोबाइल नंबर',
    city: 'शहर',
    coins: 'कॉइन',
    emiMonth: 'किस्त (EMI) का महीना',
    note: 'नोट (चाहें तो)',
    reason: 'वजह अपने शब्दों में',
    title: 'एग्रीमेंट का नाम',
    signedAt: 'साइन की तारीख (दिन/महीना/साल)',
    keyName: 'चाबी का नाम',
    registrationNo: 'गाड़ी नंबर',
    trackerDeviceId: 'ट्रैकर नंबर',
    driverPhone: 'ड्राइवर का मोबाइल',
    driverName: 'ड्राइवर का नाम',
  },
  fieldErrors: {
    name: '2 से 60 अक्षर लिखें।',
    phone: '10 अंकों का मोबाइल नंबर लिखें।',
    coins: 'कॉइन पूरी गिनती में लिखें, कम से कम 1।',
    registrationNo: 'नंबर प्लेट जैसे 4 से 20 अक्षर और अंक लिखें।',
    deviceId: 'ट्रैकर पर छपा पूरा नंबर लिखें।',
    title: '2 से 120 अक्षर लिखें।',
    note: '300 अक्षर तक ही लिखें।',
    reason: 'वजह चुनें, या 300 अक्षर तक लिखें।',
    date: 'आज की या पहले की तारीख लिखें, जैसे 7/1/2027।',
  },
};
