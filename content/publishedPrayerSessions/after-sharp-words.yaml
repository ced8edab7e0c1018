title: After Sharp Words
focus: confession
minutes: 5
premium: true
steps:
  - text: It has been said, and you are still hearing it. Unclench your jaw. You are welcome here before anything is mended.
    scripture: Psalm 103:8
    seconds: 40
  - text: Tell God your side, all of it. Some of it is probably true, and he will be fair to you.
    seconds: 55
  - text: Now tell him just your own part, the words and the tone, without the word “but”.
    scripture: Proverbs 12:18
    seconds: 55
  - text: That is confessed, and you need not bring it again. Take a slow breath as someone forgiven.
    scripture: 1 John 1:9
    seconds: 45
  - text: Picture the other person as they are right now. Ask God to be good to them, and to show you a first sentence, if it is safe and right to speak.
    seconds: 70
  - text: Lord, heal what I bruised. Go ahead of me into the next conversation. Amen.
    scripture: Psalm 141:3
    seconds: 35
