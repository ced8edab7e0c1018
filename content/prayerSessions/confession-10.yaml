title: The Road Home
focus: confession
minutes: 10
premium: false
steps:
  - text: Jesus told of a son who took all he could, went far away and ran out. This is the way he
      came home.
    seconds: 40
  - text: It began when he stopped and told himself the truth.
    scripture: Luke 15:17
    seconds: 55
  - text: Where have you wandered lately? What were you hungry for when you went? Talk it over with
      God.
    seconds: 90
  - text: Turn toward home. Say what you need to say. It does not have to be a good speech.
    scripture: Psalm 51:1
    seconds: 80
  - text: Now look up the road. Someone has been watching for you.
    scripture: Luke 15:20
    seconds: 60
  - text: Let yourself be held. The father is in no hurry to let go. Stay here in silence.
    seconds: 120
  - text: The son hoped for a servant’s wages. He was given a robe, a ring and a feast. What is
      hardest for you to accept?
    seconds: 55
  - text: Is anyone waiting for an apology from you, or for a welcome? Ask for the courage to take
      one step.
    seconds: 60
  - text: Father, you ran to meet me. Teach me to live as your child, at home in your house. Amen.
    seconds: 40
