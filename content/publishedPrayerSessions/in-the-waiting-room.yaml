title: In the Waiting Room
focus: intercession
minutes: 10
premium: true
steps:
  - text: Someone you love is ill, and there is little you can do. Put both feet on the floor. God is on both sides of that door.
    scripture: Psalm 46:1
    seconds: 55
  - text: Two sisters once sent Jesus a message with no instructions in it. Send yours. Say the name, and remind him that he loves them.
    scripture: John 11:3
    requestCount: 1
    seconds: 80
  - text: Now ask plainly for what you want. You need not make it reasonable first.
    seconds: 85
  - text: Pray for the body itself, the part that hurts or is failing. Its maker knows it better than any scan.
    scripture: Psalm 139:13
    seconds: 70
  - text: Pray for the doctors and nurses, for clear eyes and steady hands, and for whoever is near the end of a long shift.
    seconds: 65
  - text: Tell him the thing you are afraid of and have not said to anyone. Then stay a moment. He has not flinched.
    scripture: Psalm 56:3
    seconds: 80
  - text: Other families are waiting too, here and in every town. Ask for them what you have asked for your own.
    seconds: 60
  - text: If you have run out of words, stop. The praying goes on.
    scripture: Romans 8:26
    seconds: 75
  - text: Jesus, stay with the one I love where I cannot. Whatever the news is, be there when I hear it. Amen.
    seconds: 30
