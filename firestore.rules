rules_version = '2';

// The app reaches its data only through Cloud Functions, which bypass these rules and take the
// owner's uid from the ID token.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
