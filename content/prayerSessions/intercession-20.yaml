title: On Earth as in Heaven
focus: intercession
minutes: 20
premium: false
steps:
  - text: The prayer Jesus taught says “our” and “us.” Today, pray it slowly on behalf of others.
    scripture: Matthew 6:9
    seconds: 70
  - text: Our Father. Bring him your family and friends, one at a time, as children he delights in.
    requestCount: 5
    seconds: 130
  - text: "Pray for all who call on his name: your own church, churches unlike yours, and believers
      who gather in danger."
    seconds: 100
  - text: Ask for his kingdom where there is war or cruelty. Pray that those with power will use it
      for the weak.
    scripture: Matthew 6:10
    seconds: 120
  - text: Ask for bread for the hungry, work for those who seek it, and enough for everyone dreading
      the next bill.
    scripture: Matthew 6:11
    seconds: 120
  - text: Pray for people who are no longer speaking to each other. Ask for one soft word to pass
      between them.
    scripture: Matthew 6:12
    seconds: 110
  - text: Pray for the tempted and the trapped, and for all who are unsafe at home. Lord, deliver
      them.
    seconds: 110
  - text: Remember the sick, the dying and the grieving, and those who sit up with them.
    scripture: Psalm 34:18
    seconds: 120
  - text: By now your words may be running out. You have never been praying alone.
    scripture: Romans 8:26
    seconds: 50
  - text: Keep silence, and let the Spirit carry what you cannot say.
    seconds: 160
  - text: Look ahead to the day when every one of these prayers is complete.
    scripture: Revelation 21:4
    seconds: 65
  - text: Father, it is your world, and you have not grown tired of it. Send me into it with your
      love. Amen.
    seconds: 45
